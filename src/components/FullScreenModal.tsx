import type { PropsWithChildren, ReactNode } from "react";
import { Modal } from "react-native";

interface Props extends PropsWithChildren {
  label: string;
  onClose(): void;
}

/** A transparent modal that extends under the status bar and the navigation bar. */
export function FullScreenModal({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
