import type { ForumReply, ForumThread } from "@crewgrid/api-client";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { CategoryBadge } from "../categories/CategoryBadge";
import { AuthorLine } from "../members/AuthorLine";
import { HiddenBanner } from "../states/HiddenBanner";
import { Card } from "../ui/Card";
import { ExpandableText } from "../ui/ExpandableText";
import { Icon } from "../ui/Icon";
import { LinkedText } from "../ui/LinkedText";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ThreadMenu } from "./ThreadMenu";

const COLLAPSED_ANSWER_LENGTH = 400;

function AnswerPanel({ answer }: { answer: ForumReply }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.answer}>
      <Row gap="sm">
        <Icon icon={CircleCheck} size={18} color="success" />
        <Text variant="label" weight="semibold" color="success" style={styles.answerTitle}>
          {t("forum.answer.answeredBy", { name: answer.author?.name ?? t("common.deletedMember") })}
        </Text>
      </Row>
      <ExpandableText text={answer.body} maxLength={COLLAPSED_ANSWER_LENGTH} />
    </Column>
  );
}

/** The opening post. It quotes the answer, unless that is the only reply and so directly below. */
export function ThreadHeader({ thread }: { thread: ForumThread }): ReactElement {
  return (
    <Card>
      {thread.hidden && <HiddenBanner />}
      <AuthorLine
        author={thread.author}
        createdAt={thread.createdAt}
        isEdited={thread.editedAt !== null}
        menu={<ThreadMenu thread={thread} />}
      />
      <Column gap="sm">
        <Text selectable role="heading" aria-level={2} variant="title">
          {thread.title}
        </Text>
        <LinkedText selectable text={thread.body} />
      </Column>
      <Row>
        <CategoryBadge category={thread.category} />
      </Row>
      {thread.answer && thread.replyCount > 1 && <AnswerPanel answer={thread.answer} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radius }) => ({
  answer: {
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: tones.success.background,
  },
  answerTitle: { flex: 1 },
}));
