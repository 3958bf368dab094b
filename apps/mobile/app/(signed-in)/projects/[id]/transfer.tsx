import type { MemberSummary } from "@crewgrid/api-client";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../../components/layout/DetailScreen";
import { OwnerCandidateList } from "../../../../components/projects/OwnerCandidateList";
import { TransferSheet } from "../../../../components/projects/TransferSheet";

export default function TransferProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [newOwner, setNewOwner] = useState<MemberSummary>();

  return (
    <DetailScreen title={t("projects.transfer.action")}>
      <OwnerCandidateList projectId={id} onSelect={setNewOwner} />
      {newOwner && (
        <TransferSheet projectId={id} newOwner={newOwner} onClose={() => setNewOwner(undefined)} />
      )}
    </DetailScreen>
  );
}
