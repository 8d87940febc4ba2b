import type { ToastContent } from "@/design-system/Toast";
import type { Command, CommandResult } from "@/domain/command";
import type { Translate } from "@/i18n/translator";
import type { ToastMessage } from "@/services/toastService";

/** An ack means accepted. The text claims the new state only when the ack's frame shows it. */
function getAckText(t: Translate, command: Command, isApplied: boolean): string {
  const stage = isApplied ? "applied" : "accepted";
  switch (command.op) {
    case "source":
      return t(`command.${stage}.source`, { source: t(`common.source.${command.value}`) });
    case "reset":
    case "shutdown":
      return t(`command.accepted.${command.op}`);
    default:
      return t(`command.${stage}.${command.op}.${command.value ? "on" : "off"}`);
  }
}

function getCommandResultContent(t: Translate, { command, outcome }: CommandResult): ToastContent {
  switch (outcome.state) {
    case "acked":
      return { tone: "success", title: getAckText(t, command, outcome.isApplied) };
    case "rejected":
      return {
        tone: "error",
        title: t("command.rejected"),
        detail: outcome.isBusy ? t("command.busyDetail") : undefined,
      };
    case "timeout":
      return { tone: "error", title: t("command.timeout"), detail: t("command.timeoutDetail") };
    case "unknown":
      return { tone: "error", title: t("command.unknown"), detail: t("command.unknownDetail") };
    case "insecure":
      return {
        tone: "error",
        title: t("connection.pairingRequired"),
        detail: t("command.insecureDetail"),
      };
  }
}

export function getToastContent(
  t: Translate,
  message: ToastMessage,
  hasStorageProblem: boolean,
): ToastContent {
  switch (message.kind) {
    case "commandResult":
      return getCommandResultContent(t, message);
    case "generatorStopped":
      return { tone: "info", title: t("command.generatorStopped") };
    case "deviceShutDown":
      return { tone: "success", title: t("command.deviceShutDown") };
    case "shutdownUnconfirmed":
      return {
        tone: "error",
        title: t("command.shutdownUnconfirmed"),
        detail: t("command.shutdownUnconfirmedDetail"),
      };
    case "deviceForgotten":
      return {
        tone: "info",
        title: t("common.toast.deviceForgotten"),
        detail: t("common.toast.deviceForgottenDetail"),
      };
    case "saveFailed":
      return {
        tone: "error",
        title: t("common.toast.saveFailed"),
        detail: t(
          hasStorageProblem ? "common.toast.saveBlockedDetail" : "common.toast.saveFailedDetail",
        ),
      };
  }
}
