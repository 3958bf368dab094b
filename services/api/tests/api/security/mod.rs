mod logs;
pub mod operations;
mod protected_fields;
mod route_access;
