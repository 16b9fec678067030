import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { CountBadge } from "@/components/bases/CountBadge";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";

const TABS = {
  index: { label: "Browse", icon: "search" },
  bookings: { label: "Bookings", icon: "calendar" },
  "my-store": { label: "My store", icon: "storefront" },
  messages: { label: "Messages", icon: "chatbubble" },
  profile: { label: "Profile", icon: "person" },
} as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof typeof TABS];
        const active = index === state.index;
        const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={count > 0 ? `${label}, ${count} waiting` : label}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
            onPress={() => {
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <View>
              <Icon
                name={active ? icon : `${icon}-outline`}
                size={24}
                colour={active ? "brand" : "muted"}
              />
              <CountBadge count={count} className="absolute -right-3 -top-1" />
            </View>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className={active ? "font-semibold text-xs text-brand" : "text-xs text-muted"}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
