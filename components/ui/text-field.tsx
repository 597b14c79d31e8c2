import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useUserFontClass } from "@/hooks/use-fonts";
import { mergeClasses } from "@/utils/class-names";
import { countCharacters, validateText } from "@/utils/text";

import { AppText } from "./app-text";

export function Input({ className, ...props }: TextInputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColorClassName="accent-muted-foreground"
      selectionColorClassName="accent-input"
      cursorColorClassName="accent-primary"
      className={mergeClasses(
        "min-h-11 rounded-2xl border border-input bg-card px-4 py-2 text-[1.0625rem] text-foreground web:outline-none focus:border-primary",
        className,
      )}
      {...props}
    />
  );
}

interface TextFieldProps extends Omit<TextInputProps, "maxLength"> {
  readonly label: string;
  readonly value: string;
  /** Shown and checked, never enforced by cutting what is being typed. */
  readonly maxCharacters: number;
}

function getErrorMessage(value: string, maxCharacters: number): string | null {
  const error = value === "" ? null : validateText(value, maxCharacters);
  if (error === null) return null;
  return error === "empty"
    ? "Write a few words, not only spaces."
    : `Too long: keep it to ${maxCharacters} characters.`;
}

/** A labelled field for the user's own words, with a live count and its error beneath. */
export function TextField({ label, maxCharacters, className, ...props }: TextFieldProps): ReactNode {
  const fontClass = useUserFontClass(props.value);
  const errorMessage = getErrorMessage(props.value, maxCharacters);
  useAnnouncement(errorMessage);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between px-1">
        <AppText variant="note" tone="muted" className="font-semibold">
          {label}
        </AppText>
        <AppText variant="caption" tone={errorMessage === null ? "muted" : "destructive"}>
          {`${countCharacters(props.value)} / ${maxCharacters}`}
        </AppText>
      </View>
      <Input
        aria-label={label}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={mergeClasses(
          "py-3 text-[1.25rem]",
          fontClass,
          props.multiline && "min-h-28 web:resize-none",
          errorMessage !== null && "border-destructive focus:border-destructive",
          className,
        )}
        {...props}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="note" tone="destructive" className="px-1">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
