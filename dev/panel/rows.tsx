import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/AppText";
import { Button } from "@/design-system/Button";
import { ListCard } from "@/design-system/Card";
import { OptionGroup } from "@/design-system/OptionGroup";
import { SectionLabel } from "@/design-system/SectionLabel";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>{children}</ListCard>
    </>
  );
}

interface ChoiceRowProps<Value> {
  title: string;
  detail?: string;
  /** Values by label. Pairs keep their order even when a label is an integer. */
  options: Record<string, Value> | [label: string, value: Value][];
  /** No option is selected when none has this value. */
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<const Value>({
  title,
  detail,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const entries = Array.isArray(options) ? options : Object.entries(options);
  return (
    <View style={styles.choice}>
      <View>
        <AppText variant="rowTitle">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      <OptionGroup
        appearance="inset"
        label={title}
        options={entries.map(([label]) => ({ label, value: label }))}
        selectedValue={entries.find((entry) => entry[1] === value)?.[0] ?? ""}
        onSelect={(selectedLabel) => {
          const entry = entries.find(([label]) => label === selectedLabel);
          if (entry) onChange(entry[1]);
        }}
      />
    </View>
  );
}

interface ActionRowProps {
  /** Handlers by button label. */
  actions: Record<string, () => void>;
  isDisabled?: boolean;
}

export function ActionRow({ actions, isDisabled }: ActionRowProps): ReactElement {
  return (
    <View style={styles.actions}>
      {Object.entries(actions).map(([label, onPress]) => (
        <Button
          key={label}
          isSmall
          variant="outline"
          label={label}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 8, paddingVertical: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, paddingVertical: 14 },
  action: { flexGrow: 1 },
});
