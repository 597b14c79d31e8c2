import type { ReactNode } from "react";
import { View } from "react-native";

import { Paper } from "@/components/page/paper";
import { Choice, ChoiceGrid, GuidePortrait } from "@/components/ui";
import { useAppStore, useRuntime } from "@/hooks/use-runtime";
import { getUniwindTheme, useThemeMode } from "@/hooks/use-theme";
import { selectTier } from "@/store/selectors";
import { type CatalogEntry, getCatalog, isUnlocked, resolveChoice } from "@/utils/plan/catalogs";
import type { CatalogLimit } from "@/utils/plan/limits";
import type { BackgroundKind } from "@/utils/records/schema";

import { reportLimit } from "./limit-guard";

interface SelectionProps<Name extends CatalogLimit> {
  readonly storedId: string;
  readonly onSelect: (id: CatalogEntry<Name>["id"]) => void;
}

interface CatalogChoicesProps<Name extends CatalogLimit> extends SelectionProps<Name> {
  readonly catalog: Name;
  readonly renderPreview: (entry: CatalogEntry<Name>) => ReactNode;
}

const MAX_COLUMN_COUNT = 4;

/** A cosmetic choice. A locked entry leads to the Premium sheet, and a locked stored choice shows as the default. */
function CatalogChoices<Name extends CatalogLimit>({
  catalog,
  storedId,
  onSelect,
  renderPreview,
}: CatalogChoicesProps<Name>): ReactNode {
  const runtime = useRuntime();
  const tier = useAppStore(selectTier);
  const entries = getCatalog(catalog);
  const selected = resolveChoice(catalog, storedId, tier);
  return (
    <ChoiceGrid columnCount={Math.min(entries.length, MAX_COLUMN_COUNT)}>
      {entries.map((entry) => {
        const isLocked = !isUnlocked(catalog, entry.id, tier);
        return (
          <Choice
            key={entry.id}
            label={entry.name}
            hasCaption
            isSelected={entry === selected}
            isLocked={isLocked}
            onPress={() => (isLocked ? reportLimit(runtime, catalog) : onSelect(entry.id))}
          >
            {renderPreview(entry)}
          </Choice>
        );
      })}
    </ChoiceGrid>
  );
}

/** A corner of the paper, at about the scale that the board draws it. */
export function PaperSwatch({ kind }: { readonly kind: BackgroundKind }): ReactNode {
  return (
    <View className="h-18 w-full overflow-hidden rounded-xl border border-border">
      <View className="absolute h-24 w-80">
        <Paper kind={kind} />
      </View>
    </View>
  );
}

export function BackgroundChoices(props: SelectionProps<"backgrounds">): ReactNode {
  return <CatalogChoices catalog="backgrounds" renderPreview={({ id }) => <PaperSwatch kind={id} />} {...props} />;
}

export function GuideChoices(props: SelectionProps<"guides">): ReactNode {
  return (
    <CatalogChoices catalog="guides" renderPreview={({ id }) => <GuidePortrait guideId={id} size={52} />} {...props} />
  );
}

export function ColorChoices(props: SelectionProps<"colors">): ReactNode {
  const theme = getUniwindTheme(useThemeMode());
  return (
    <CatalogChoices
      catalog="colors"
      renderPreview={(color) => <View className="mt-1 size-8 rounded-full" style={{ backgroundColor: color[theme] }} />}
      {...props}
    />
  );
}
