import { testStorms } from "./storms";

testStorms({ relayOnly: false });
