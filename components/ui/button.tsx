import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { mergeClasses } from "@/utils/class-names";

import { AppText, type Tone } from "./app-text";
import { PressTarget } from "./press-target";

type ButtonVariant = "primary" | "secondary" | "destructive" | "link";

const getButtonClasses = cva("max-w-full flex-row items-center justify-center gap-2 rounded-2xl px-5 py-2", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "border border-border bg-card",
      destructive: "bg-destructive",
      link: "px-3",
    },
  },
});

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: "onPrimary",
  secondary: "default",
  destructive: "onPrimary",
  link: "primary",
};

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly disabled?: boolean;
  /** Shows progress and ignores presses. */
  readonly isBusy?: boolean;
  readonly className?: string;
}

export function Button({ label, onPress, variant = "primary", disabled, isBusy, className }: ButtonProps): ReactNode {
  const tone = LABEL_TONES[variant];
  return (
    <PressTarget
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(getButtonClasses({ variant }), isBusy && "opacity-90", className)}
    >
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          colorClassName={tone === "onPrimary" ? "accent-primary-foreground" : "accent-primary"}
        />
      )}
      <AppText variant={variant === "link" ? "note" : "body"} tone={tone} className="shrink text-center font-semibold">
        {label}
      </AppText>
    </PressTarget>
  );
}
