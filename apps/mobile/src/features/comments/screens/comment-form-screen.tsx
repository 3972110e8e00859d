import { type Comment, commentLinks, comments } from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FormText } from "@/shared/components/form/form-text";
import { useRecordForm } from "@/shared/components/form/use-record-form";
import { ArchiveButton } from "@/shared/components/records/archive-button";
import { Button } from "@/shared/components/ui/button";
import { Field } from "@/shared/components/ui/field";
import { Text } from "@/shared/components/ui/text";
import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";
import { useIdentity } from "@/shared/lib/session/use-session";

function CommentForm({ record }: { record?: Comment }): ReactNode {
  const params = useLocalSearchParams<Record<string, string>>();
  const { profile } = useIdentity();
  const isNew = !record;
  // A manager may archive a colleague's comment, but not change it.
  const byColleague = record && record.created_by !== profile.id;
  const form = useRecordForm({
    kind: comments,
    title: t(isNew ? "comment.new" : "comment.one"),
    record,
    initial: Object.fromEntries(commentLinks.map((name) => [name, params[name] ?? null])),
    savedMessage: t("comment.saved"),
    // It is in view on the timeline, so there is nothing to open.
    offer: () => undefined,
  });

  const { setFocus } = form;
  useEffect(() => {
    if (isNew) setFocus("text");
  }, [isNew, setFocus]);

  return (
    <FormScreen
      form={form}
      buttons={
        byColleague ? (
          <Button tall label={t("common.done")} onPress={goBack} className="flex-1" />
        ) : undefined
      }
    >
      {byColleague ? (
        <Field label={record.author_name}>
          <Text selectable>{record.text}</Text>
        </Field>
      ) : (
        <FormText form={form} name="text" as="paragraph" />
      )}
      {record && !form.touched && (
        <View className="items-center pt-2">
          <ArchiveButton kind={comments} record={record} />
        </View>
      )}
    </FormScreen>
  );
}

export function CommentFormScreen(): ReactNode {
  return <FormRoute kind={comments} title={t("comment.one")} form={CommentForm} />;
}
