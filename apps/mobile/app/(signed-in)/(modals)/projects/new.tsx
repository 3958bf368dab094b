import type { ReactElement } from "react";

import { ProjectEditor } from "../../../../components/projects/ProjectEditor";

export default function NewProjectScreen(): ReactElement {
  return <ProjectEditor />;
}
