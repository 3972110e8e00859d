import { whatsAppLink } from "@placecard/domain";
import { clsx } from "clsx";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";

import { openLink } from "@/shared/lib/device/open-link";
import { type Party, type Reach, reachOut } from "@/shared/lib/device/reaching";
import { t } from "@/shared/lib/i18n/i18n";
import { useIsRoomy } from "@/shared/lib/theme/layout";

import { type Action, Button, IconButton } from "../ui/button";
import { Box } from "../ui/elements";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { showToast } from "../ui/toasts";
import { Touchable } from "../ui/touchable";

/** `short` is the caption where the label has no room. */
export type QuickAction = Required<Action> & { short?: string };

type Reachable = { phone?: string | null; email?: string | null; whatsapp?: string | null };

const opening = (url: string, reach?: Reach) => (): void => {
  const leave = (): Promise<unknown> => openLink(url);
  (reach ? reachOut(reach, leave) : leave()).catch(() => showToast(t("reach.noApp")));
};

/** Call, Email and WhatsApp, each only where there is a number or an address for it. With a party, the user is asked how it went. */
export function reachActions({ phone, email, whatsapp }: Reachable, party?: Party): QuickAction[] {
  const actions: QuickAction[] = [];
  if (phone)
    actions.push({
      label: t("reach.call"),
      icon: Phone,
      onPress: opening(`tel:${phone}`, party && { ...party, way: "call" }),
    });
  if (email)
    actions.push({
      label: t("reach.email"),
      icon: Mail,
      onPress: opening(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`),
    });
  if (whatsapp)
    actions.push({
      label: t("reach.whatsApp"),
      icon: MessageCircle,
      onPress: opening(whatsAppLink(whatsapp), party && { ...party, way: "whatsApp" }),
    });
  return actions;
}

/** The things to do with a record, across the top of its detail. The first is the main one. */
export function QuickActions({ actions }: { actions: QuickAction[] }): ReactNode {
  const roomy = useIsRoomy() || actions.length === 1;
  return (
    <Box className="flex-row flex-wrap gap-2 border-b border-rule pb-4">
      {actions.map(({ short, ...action }, index) =>
        roomy ? (
          <Button
            key={action.label}
            {...action}
            look={index === 0 ? "main" : "quiet"}
            tall={false}
            className="grow"
          />
        ) : (
          <Touchable
            key={action.label}
            aria-label={action.label}
            onPress={action.onPress}
            className="flex-1 gap-1 rounded-well"
          >
            <Box
              className={clsx(
                "h-11 items-center justify-center rounded-full",
                index === 0 ? "bg-accent" : "bg-well",
              )}
            >
              <Icon glyph={action.icon} tone={index === 0 ? "on-accent" : "ink"} />
            </Box>
            <Text variant="tag" maxFontSizeMultiplier={1.3} className="text-center">
              {short ?? action.label}
            </Text>
          </Touchable>
        ),
      )}
    </Box>
  );
}

type CallButtonProps = Partial<Party> & { name: string; phone: string | null };

/** Calls straight from a row. */
export function CallButton({ name, phone, parent, followUpId }: CallButtonProps): ReactNode {
  const [call] = reachActions({ phone }, parent && { name, parent, followUpId });
  return (
    call && (
      <Box className="rounded-full bg-well">
        <IconButton {...call} label={t("reach.callName", { name })} />
      </Box>
    )
  );
}
