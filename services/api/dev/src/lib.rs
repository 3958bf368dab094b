//! Fakes, temporary databases and an API client, shared by the development server, the demo data
//! and the tests. Production code never imports this crate.

pub mod api_client;
pub mod config;
pub mod database;
pub mod fakes;
pub mod feed_server;
pub mod files;
pub mod instance;
pub mod members;
pub mod moderation;
pub mod network;
pub mod process;
pub mod socket_client;
