mod deletion;
mod deletion_proof;
mod export;
mod fixtures;
