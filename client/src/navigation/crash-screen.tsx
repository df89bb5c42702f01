import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ErrorState } from "@/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View role="main" className="flex-1 justify-center bg-page p-5">
      <View className="w-full max-w-dialog self-center">
        <ErrorState
          title="Something went wrong"
          message="What you saved is safe. If this keeps happening, close the app and open it again."
          onRetry={retry}
        />
      </View>
    </View>
  );
}
