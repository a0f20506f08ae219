import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "./app-text";
import type { ButtonProps } from "./button";
import { ButtonRow } from "./button-row";
import { Sheet } from "./sheet";

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel: string;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="muted">{message}</AppText>
      {children}
      <ButtonRow
        primary={confirm}
        secondary={{ label: cancelLabel, onPress: onCancel }}
      />
    </Sheet>
  );
}
