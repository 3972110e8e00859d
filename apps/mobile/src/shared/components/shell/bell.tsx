import { router } from "expo-router";
import BellIcon from "lucide-react-native/icons/bell";
import { memo, type ReactNode } from "react";

import { useUnread } from "@/shared/lib/data/use-unread";
import { t } from "@/shared/lib/i18n/i18n";

import { IconButton } from "../ui/button";
import { Box } from "../ui/elements";
import { Text } from "../ui/text";

export const Bell = memo(function Bell(): ReactNode {
  const count = useUnread();
  return (
    <IconButton
      icon={BellIcon}
      label={t("notification.bell", { count })}
      onPress={() => router.navigate("/notifications")}
    >
      {count > 0 && (
        <Box className="absolute right-0 top-0.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-ink px-1">
          <Text variant="tag" tone="page" allowFontScaling={false}>
            {count > 99 ? "99+" : count}
          </Text>
        </Box>
      )}
    </IconButton>
  );
});
