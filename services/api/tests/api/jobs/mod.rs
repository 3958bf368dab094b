mod alerts;
mod certification_match;
pub mod fixtures;
mod lifecycle;
mod saved_jobs;
mod search;
mod sponsorship;
mod visibility;
mod writing;
