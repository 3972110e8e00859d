import { Refusal } from "@placecard/domain";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ComponentProps, ReactNode } from "react";

import type { ReadState } from "@/shared/lib/data/read-state";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";

import { Page, Screen } from "../shell/screen";
import { Box } from "../ui/elements";
import { Notice } from "../ui/notice";
import { Skeleton } from "../ui/skeleton";

type ReadFallbackProps = ComponentProps<typeof Skeleton> & { state: ReadState };

/** Stands in for data that is not on the device: loading, failed, or out of reach. */
export function ReadFallback({
  state: { loading, error, retry },
  ...skeleton
}: ReadFallbackProps): ReactNode {
  if (loading) return <Skeleton {...skeleton} />;
  if (error instanceof Refusal && error.code === "not_found")
    return <Notice icon={SearchX} message={failureText(error)} />;
  return (
    <Box role="alert" aria-live="polite">
      <Notice
        icon={error ? TriangleAlert : CloudOff}
        message={error ? failureText(error) : t("sync.notOnDevice")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </Box>
  );
}

export function FallbackScreen({ title, state }: { title: string; state: ReadState }): ReactNode {
  return (
    <Screen title={title}>
      <Page>
        <ReadFallback state={state} />
      </Page>
    </Screen>
  );
}
