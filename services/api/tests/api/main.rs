//! API tests: each starts the real server on a database of its own.

mod accounts;
mod applications;
mod auth;
mod blocks;
mod certifications;
mod chat;
mod companies;
mod connections;
#[cfg(unix)]
mod faults;
mod feedback;
mod follows;
mod forum;
mod http;
mod jobs;
mod media;
mod moderation;
mod news;
mod notifications;
mod plans;
mod posts;
mod profiles;
mod projects;
mod search;
mod security;
mod support;
mod tasks;
