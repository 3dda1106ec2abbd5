import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKit from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";

import { assetUri, fetchBlob } from "./fetch-asset";
import { addSamplesOnce } from "./samples/add-samples";
import { createStandIns } from "./stand-ins";
import { Workbench } from "./Workbench";

async function start(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => assetUri(canvasKit) });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia binds to CanvasKit as it loads.
  const { Skia } = require("@shopify/react-native-skia");
  const { device, controls, disk } = await createStandIns(Skia);
  if (new URLSearchParams(location.search).has("samples")) await addSamplesOnce(device);
  performance.mark("app-start");
  registerRootComponent(() => <Workbench device={device} controls={controls} disk={disk} />);
}

// Browsers fetch the icon again on every navigation, which would log errors when offline.
async function keepIconInMemory(): Promise<void> {
  const link = document.querySelector<HTMLLinkElement>("link[rel=icon]");
  if (link) link.href = URL.createObjectURL(await fetchBlob(link.href));
}

void keepIconInMemory();
void start();
