import "@expo/metro-runtime";
import "./src/ui/global.css";
import { registerRootComponent } from "expo";
import { registerServiceWorker } from "./src/platform/service-worker";
import { preparePage } from "./src/ui/page";
import { WebRoot } from "./src/web-root";

preparePage();
registerServiceWorker();
registerRootComponent(WebRoot);
