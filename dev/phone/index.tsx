import { registerRootComponent } from "expo";
import { App } from "@/App";
import { browserServices } from "./standIns";
import "./coveredScreens.css";

registerRootComponent(() => <App services={browserServices} />);
