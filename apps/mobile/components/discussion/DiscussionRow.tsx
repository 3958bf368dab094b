import type { MemberSummary } from "@crewgrid/api-client";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { AuthorLine } from "../members/AuthorLine";
import { HiddenBanner } from "../states/HiddenBanner";
import { LinkedText } from "../ui/LinkedText";
import { Column } from "../ui/Stack";

const AVATAR_SIZE = 32;

type DiscussionRowProps = {
  entry: {
    author: MemberSummary | null;
    createdAt: string;
    editedAt: string | null;
    hidden: boolean;
  };
  text: string;
  menu: ReactNode;
  /** Shown under the text. */
  children?: ReactNode;
};

/** A comment or a reply. */
export function DiscussionRow({ entry, text, menu, children }: DiscussionRowProps): ReactElement {
  return (
    <Column gap="md" style={styles.row}>
      {entry.hidden && <HiddenBanner />}
      <AuthorLine
        author={entry.author}
        createdAt={entry.createdAt}
        isEdited={entry.editedAt !== null}
        avatarSize={AVATAR_SIZE}
        menu={menu}
      />
      <Column gap="sm" style={styles.content}>
        <LinkedText selectable text={text} />
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  content: { marginTop: -spacing.xs, marginLeft: AVATAR_SIZE + spacing.md },
});
