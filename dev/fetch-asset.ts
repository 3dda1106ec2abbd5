import { Asset } from "expo-asset";

export function assetUri(asset: number): string {
  return Asset.fromModule(asset).uri;
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function fetchAsset(asset: number): Promise<Blob> {
  return fetchBlob(assetUri(asset));
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
