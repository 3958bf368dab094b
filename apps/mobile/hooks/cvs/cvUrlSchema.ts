import { z } from "zod";

import { t } from "../../i18n";
import { createRequiredChoiceSchema } from "../../utils/validation";

/** The value of `CvField`: the media URL of one of the member's saved CVs. */
export const cvUrlSchema = createRequiredChoiceSchema(z.string(), t("passport.cv.required"));
