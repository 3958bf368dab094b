mod app;
mod database;
mod fixtures;
mod polling;
mod requests;

pub use app::{TestApp, spawn_app, spawn_app_with};
pub use crewgrid_dev::{
    api_client::{ApiClient, ApiResponse, JsonExt, send_request},
    members::{PASSWORD, SignedInMember, generate_email, merge_json},
};
pub use fixtures::*;
pub use polling::*;
pub use requests::*;
