import { registerRootComponent } from "expo";
import { App } from "@/App";
import { browserServices } from "./standIns";
import "./controls.css";
import "./coveredScreens.css";

registerRootComponent(() => <App services={browserServices} />);
