mod conflicts_of_interest;
mod decisions;
pub mod fixtures;
mod hidden_content;
mod reports;
mod suspensions;
