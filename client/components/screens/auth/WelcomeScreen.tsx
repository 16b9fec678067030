import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/bases/Button";
import { OfflineBanner } from "@/components/bases/OfflineBanner";
import { Text } from "@/components/bases/Text";
import { Wordmark } from "@/components/header/Wordmark";
import { OutfitRail } from "./OutfitRail";
import { SocialButtons } from "./SocialButtons";

export function WelcomeScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-brand-tint" style={{ paddingTop: top }}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="min-h-14 flex-row items-center justify-between pl-5 pr-3">
          <Wordmark className="text-3xl" />
          <Button
            variant="link"
            icon="shield-checkmark-outline"
            label="Staying safe"
            onPress={() => router.push("/safety")}
          />
        </View>
        <OfflineBanner />
        <View className="min-h-32 grow">
          <OutfitRail />
        </View>
        <View
          className="gap-2 rounded-t-sheet bg-surface px-5 pt-6"
          style={{ paddingBottom: 8 + bottom }}
        >
          <Text variant="title" className="font-bold text-[32px] leading-9 tracking-tight">
            Wear it once.{"\n"}
            <Text variant="inline" className="font-bold text-brand">
              Borrow it nearby.
            </Text>
          </Text>
          <Text className="mb-3 text-muted">
            Rent outfits from students at your school or uni, and earn from your own.
          </Text>
          <Button label="Create account" onPress={() => router.push("/sign-up")} />
          <SocialButtons />
          <View className="flex-row flex-wrap items-center justify-center">
            <Text className="text-muted">Already have an account?</Text>
            <Button variant="link" label="Sign in" onPress={() => router.push("/sign-in")} />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
