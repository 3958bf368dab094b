mod applicant_list;
mod applying;
mod closure;
mod export;
pub mod fixtures;
mod notes;
mod privacy;
mod statuses;
