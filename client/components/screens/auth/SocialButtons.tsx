import { APPLE_ISSUER } from "@outlend/shared/contracts/socialSignIn";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import type { IconName } from "@/components/bases/Icon";
import { useOnline } from "@/hooks/app/useOnline";
import { useProviders } from "@/hooks/auth/useProviders";
import { useSocialLogIn } from "@/hooks/auth/useSocialLogIn";
import { showFailure } from "@/stores/snackbar";

const LOGOS: Record<string, IconName> = {
  [APPLE_ISSUER]: "logo-apple",
  "https://accounts.google.com": "logo-google",
};

export function SocialButtons({ heading }: { heading?: ReactNode }): ReactNode {
  const providers = useProviders();
  const logIn = useSocialLogIn();
  const online = useOnline();
  if (providers.length === 0) return null;
  return (
    <View className="gap-2">
      {heading}
      {providers.map((provider) => (
        <Button
          key={provider.issuer}
          variant="secondary"
          icon={LOGOS[provider.issuer] ?? "school-outline"}
          label={`Continue with ${provider.name}`}
          busy={logIn.isPending && logIn.variables === provider}
          disabled={!online || (logIn.isPending && logIn.variables !== provider)}
          onPress={() => logIn.mutate(provider, { onError: showFailure })}
        />
      ))}
    </View>
  );
}
