import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { ChoiceSheet } from "@/components/kit/choice-sheet";
import { ListRow } from "@/components/kit/list-row";
import { Panel } from "@/components/kit/panel";
import { LANGUAGE_NAMES, LANGUAGES } from "@/lib/content/languages";
import { storeFact, useFact } from "@/lib/state/device-facts";
import { CHOSEN_LANGUAGE } from "@/lib/state/language";

export function LanguageSection(): ReactElement {
  const chosen = useFact(CHOSEN_LANGUAGE);
  const [open, setOpen] = useState(false);
  const automatic = t`Same as the device`;
  return (
    <>
      <Panel rows>
        <ListRow
          title={t`Language`}
          hint={chosen ? LANGUAGE_NAMES[chosen] : automatic}
          onPress={() => setOpen(true)}
        />
      </Panel>
      {open && (
        <ChoiceSheet
          label={t`Language`}
          options={[
            { value: "device" as const, label: automatic },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={chosen ?? "device"}
          onChange={(value) => storeFact(CHOSEN_LANGUAGE, value === "device" ? undefined : value)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
