mod decisions;
pub mod fixtures;
mod hidden_content;
mod reports;
mod suspensions;
