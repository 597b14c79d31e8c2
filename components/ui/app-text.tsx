import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { mergeClasses } from "@/utils/class-names";

export const TEXT_TONE_CLASSES = {
  default: "text-foreground",
  muted: "text-muted-foreground",
  primary: "text-primary",
  onPrimary: "text-primary-foreground",
  destructive: "text-destructive",
  onItem: "text-item-foreground",
};

const getTextClasses = cva("max-w-full min-w-0", {
  variants: {
    variant: {
      // Screen titles are in px because their growth is capped, by maxFontSizeMultiplier, which a browser lacks.
      display: "text-[34px] leading-[44px]",
      barTitle: "text-[22px] leading-[32px]",
      title: "text-[1.75rem] leading-[2.5rem]",
      subtitle: "text-[1.375rem] leading-[2rem]",
      body: "text-[1.0625rem] leading-[1.5rem]",
      note: "text-[0.9375rem] leading-[1.3125rem]",
      caption: "text-[0.8125rem] leading-[1.125rem]",
    },
    tone: TEXT_TONE_CLASSES,
  },
  defaultVariants: { variant: "body", tone: "default" },
});

export type AppTextProps = TextProps & VariantProps<typeof getTextClasses>;
export type Tone = keyof typeof TEXT_TONE_CLASSES;

export function AppText({ variant, tone, className, ...props }: AppTextProps): ReactNode {
  return <Text className={mergeClasses(getTextClasses({ variant, tone }), className)} {...props} />;
}
