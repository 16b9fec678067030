import { zodResolver } from "@hookform/resolvers/zod";
import { loginSchema } from "@outlend/shared/contracts/auth";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { FormIntro } from "@/components/bases/FormIntro";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useLogIn } from "@/hooks/auth/useLogIn";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import { SocialButtons } from "./SocialButtons";

function OrDivider(): ReactNode {
  return (
    <View className="-mt-2 mb-2 flex-row items-center gap-3">
      <View className="h-px flex-1 bg-line" />
      <Text variant="detail">or</Text>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const logIn = useLogIn();
  const { control, handleSubmit, setError, setFocus, getValues } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: "", password: "" },
  });
  const submit = handleSubmit((login) =>
    logIn.mutate(login, { onError: (error) => showFieldErrors(error, setError) }),
  );

  return (
    <ScrollScreen
      header={<BackHeader title="Sign in" />}
      footer={<SubmitButton label="Sign in" mutation={logIn} onPress={submit} />}
    >
      <FormIntro title="Welcome back" message="Pick up where you left off." />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => submit()}
      />
      <Button
        variant="link"
        label="Forgot your password?"
        className="-ml-2 -mt-2 self-start"
        onPress={() =>
          router.push({ pathname: "/forgot-password", params: { email: getValues("email") } })
        }
      />
      <SocialButtons heading={<OrDivider />} />
      <View className="-mb-3 mt-auto flex-row flex-wrap items-center justify-center">
        <Text className="text-muted">Deleted your account?</Text>
        <Button
          variant="link"
          label="Claim earnings"
          onPress={() => router.push("/claim-earnings")}
        />
      </View>
    </ScrollScreen>
  );
}
