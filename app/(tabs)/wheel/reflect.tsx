import type { ReactElement } from "react";

import { CheckInScreen } from "@/components/check-in/check-in-screen";
import { FullScreen } from "@/components/kit/full-screen";

export default function ReflectRoute(): ReactElement {
  return (
    <FullScreen>
      <CheckInScreen />
    </FullScreen>
  );
}
