//! The Crewgrid server. `docs/server-architecture.md` describes the layers.

pub mod config;
pub mod database;
pub mod domain;
pub mod features;
pub mod gateways;
pub mod http;
pub mod openapi;
pub mod realtime;
pub mod startup;
pub mod state;
pub mod tasks;
