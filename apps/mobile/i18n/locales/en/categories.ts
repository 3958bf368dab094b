export const categories = {
  exploration: { name: "Exploration", shortName: "Exploration" },
  drilling_and_completions: { name: "Drilling and completions", shortName: "Drilling" },
  human_resources: { name: "Human resources", shortName: "Human resources" },
  marine_and_offshore: { name: "Marine and offshore", shortName: "Marine" },
  power_generation: { name: "Power generation", shortName: "Power generation" },
  renewable_energy: { name: "Renewable energy", shortName: "Renewable energy" },
  project_management: { name: "Project management", shortName: "Project management" },
  water_utilities: { name: "Water utilities", shortName: "Water utilities" },
  technology: { name: "Technology", shortName: "Technology" },
  upstream: { name: "Upstream", shortName: "Upstream" },
  downstream: { name: "Downstream", shortName: "Downstream" },
} as const;
