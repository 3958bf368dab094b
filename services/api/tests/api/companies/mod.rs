mod admins;
pub mod fixtures;
mod pages;
mod permissions;
mod search;
mod verification;
