use anyhow::Result;

use super::Demo;

pub async fn seed_jobs(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
