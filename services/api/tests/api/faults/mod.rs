//! Fault tests: each runs the production binary, on loopback proxies and mocks of its own.

mod body_limits;
mod command_line;
mod crash;
mod database_outage;
mod fixtures;
mod generated_requests;
mod instances;
mod mail;
mod media_store;
#[cfg(target_os = "linux")]
mod overload;
mod proxy;
mod shutdown;
mod smtp_server;
