import { registerRootComponent } from "expo";
import { App } from "@/App";
import { browserServices } from "./standIns";

registerRootComponent(() => <App services={browserServices} />);
