import { testStorms } from "./storms";

testStorms({ relayOnly: true });
