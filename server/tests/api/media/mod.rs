mod access;
mod avatars;
mod cleanup;
mod images;
mod references;
mod uploads;
mod urls;
mod videos;

use crate::support::*;

/// Uploads `file` as a new user, and returns its `Media`.
async fn process_file(app: &TestApp, file: &TestFile) -> Value {
    app.upload_file(&app.create_user("owner").await, file).await
}

async fn get_served_content(app: &TestApp, file: &TestFile) -> Vec<u8> {
    download_url(&process_file(app, file).await["url"]).await
}

fn find_bytes(content: &[u8], pattern: &[u8]) -> Option<usize> {
    content
        .windows(pattern.len())
        .position(|window| window == pattern)
}

/// Whether `content` has the latitude that `tests/fixtures/generate.sh` writes as text.
fn contains_latitude(content: &[u8]) -> bool {
    find_bytes(content, b"48.8584").is_some()
}
