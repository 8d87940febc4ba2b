import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "./theme";
import { RADIUS, SPACE } from "./tokens";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Rows with a divider between each two. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.listCard}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.card,
    paddingVertical: 14,
  },
  listCard: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
