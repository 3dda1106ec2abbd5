import { registerRootComponent } from "expo";

import { createPhone } from "@/device/phone";
import { OUTLINE_MAP } from "@/features/map/outline/OutlineMap";
import { Root } from "@/Root";

const device = createPhone({ fallbackMap: OUTLINE_MAP });

registerRootComponent(() => <Root device={device} />);
