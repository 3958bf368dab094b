mod completeness;
mod editing;
pub mod fixtures;
mod import;
mod onboarding;
mod organizations;
mod sections;
mod visibility;
