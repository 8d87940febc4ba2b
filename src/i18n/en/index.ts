import { access } from "./access";
import { command } from "./command";
import { common } from "./common";
import { connection } from "./connection";
import { device } from "./device";
import { history } from "./history";
import { scan } from "./scan";
import { settings } from "./settings";
import { siteCheck } from "./siteCheck";

export const en = {
  access,
  command,
  common,
  connection,
  device,
  history,
  scan,
  settings,
  siteCheck,
};
