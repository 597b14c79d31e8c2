import type { ReactNode } from "react";

import { useUserFontClass } from "@/hooks/use-fonts";
import { mergeClasses } from "@/utils/class-names";

import { AppText, type AppTextProps } from "./app-text";

interface UserTextProps extends AppTextProps {
  readonly children: string;
  /** Latin titles are set in the serif. Its subset holds few kanji, so Japanese ones are handwritten. */
  readonly isTitle?: boolean;
}

/** The user's own words. */
export function UserText({ isTitle, className, ...props }: UserTextProps): ReactNode {
  const fontClass = useUserFontClass(props.children, isTitle ? "font-serif" : undefined);
  return <AppText className={mergeClasses(fontClass, className)} {...props} />;
}
