import { useDevice } from "@/device/device";
import { failAs } from "@/lib/errors";
import { useToasts } from "@/lib/toasts";

export function useOpenSettings(): () => void {
  const { system } = useDevice();
  const toasts = useToasts();
  return () => void system.openSettings().catch(failAs("settings-failed")).catch(toasts.report);
}
