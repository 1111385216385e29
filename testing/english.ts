import { i18n } from "@lingui/core";

import { setRegion } from "@/lib/language/region";

i18n.loadAndActivate({ locale: "en", messages: {} });

beforeEach(() => setRegion({ locale: "en-GB", decimalSeparator: "." }));
