import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalWindowProps {
  label: string;
  onShow: () => void;
  onRequestClose: () => void;
  children: ReactNode;
}

/** A clear window over the whole app. The web has a twin of this file. */
export function ModalWindow({ label, ...props }: ModalWindowProps): ReactElement {
  return (
    <Modal
      {...props}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
    />
  );
}
