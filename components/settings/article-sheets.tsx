import type { ReactNode } from "react";
import { Platform } from "react-native";

import { AppText, Section, Sheet } from "@/components/ui";
import {
  ADS_PRIVACY_SECTION,
  type ArticleSection,
  PRIVACY_SECTIONS,
  TERMS_SECTIONS,
  WIDGET_SECTIONS,
} from "@/data/articles";
import { useRuntime } from "@/hooks/use-runtime";

function ArticleSheet({
  title,
  sections,
}: {
  readonly title: string;
  readonly sections: readonly ArticleSection[];
}): ReactNode {
  return (
    <Sheet title={title}>
      {sections.map(({ heading, body }) => (
        <Section key={heading} title={heading}>
          <AppText variant="note" className="-mt-1 px-1">
            {body}
          </AppText>
        </Section>
      ))}
    </Sheet>
  );
}

export function PrivacySheet(): ReactNode {
  const { adSlot } = useRuntime().services;
  return (
    <ArticleSheet title="Privacy" sections={adSlot ? [...PRIVACY_SECTIONS, ADS_PRIVACY_SECTION] : PRIVACY_SECTIONS} />
  );
}

export function TermsSheet(): ReactNode {
  return <ArticleSheet title="Terms of use" sections={TERMS_SECTIONS} />;
}

export function WidgetsSheet(): ReactNode {
  const sections = WIDGET_SECTIONS.filter(({ isAppleOnly }) => !isAppleOnly || Platform.OS !== "android");
  return <ArticleSheet title="Adding widgets" sections={sections} />;
}
