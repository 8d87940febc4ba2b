const SAC_KEY = "busbar.history/C4:7F:51:00:4F:2A";
const SAPS_KEY = "busbar.history/C4:7F:51:00:09:C3";

/** History as format 1 stores it. Phones hold such entries, so this text must never change. */
export const FORMAT_1_ENTRIES: [key: string, value: string][] = [
  [
    `${SAC_KEY}/summary`,
    `{"version":1,"data":{
      "lastStatus":{"type":"SAC","vin":226,"vout":224.1,"tempC":63.5,"batteryPct":80,"source":"GEN",
        "inverterOn":false,"generatorOn":true,"fanOn":false,"alarmOn":false,"faultCode":0,
        "receivedAt":1773144180000},
      "alertLevels":{"vout":"normal","tempC":"warning","batteryPct":"normal"}}}`,
  ],
  [
    `${SAC_KEY}/events`,
    `{"version":1,"data":[
      {"kind":"connected","at":1773144000000,"source":"GRID","isPowerOn":null,"vout":229.8},
      {"kind":"command","at":1773144010000,"command":{"op":"fan","value":true},"outcome":"busy"},
      {"kind":"switch","at":1773144020000,"isFromPhone":true,"name":"generator","value":true},
      {"kind":"gap","at":1773144120000,"since":1773144060000,"wasLinkOpen":false},
      {"kind":"source","at":1773144120000,"foundSince":1773144060000,"isFromPhone":false,
        "value":"GEN","previous":"GRID"},
      {"kind":"faultRaised","at":1773144130000,"code":12,"source":"GEN"},
      {"kind":"faultCleared","at":1773144150000,"code":12,"durationMs":20000},
      {"kind":"threshold","at":1773144160000,"reading":"tempC","level":"warning",
        "previous":"normal","value":60},
      {"kind":"command","at":1773144180000,"command":{"op":"shutdown"},"outcome":"acked"},
      {"kind":"shutDown","at":1773144180500}]}`,
  ],
  [
    `${SAC_KEY}/samples-0`,
    `{"version":1,"data":[
      [1773144000000,60000,"GRID",[212.5,231.7,211.8,231,40.1,41,80,81]],
      [1773144120000,60000,"GEN",[225,226.4,223.9,224.6,58,63.5,80,80]]]}`,
  ],
  [
    `${SAPS_KEY}/summary`,
    `{"version":1,"data":{
      "lastStatus":{"type":"SAPS","readings":{"vin":231.6,"powerOn":true},
        "capabilities":["power"],"faultCode":0,"receivedAt":1773144000000},
      "alertLevels":{"vout":"normal","tempC":"normal","batteryPct":"normal"}}}`,
  ],
  [
    `${SAPS_KEY}/samples-0`,
    `{"version":1,"data":[[1773144000000,0,null,[231.6,231.6,null,null,null,null,null,null]]]}`,
  ],
];

/** The time of the SAC's last reading. */
export const FORMAT_1_END_TIME = 1773144180000;
