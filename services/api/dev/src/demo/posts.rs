use anyhow::Result;

use super::Demo;

pub async fn seed_posts(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
