use std::io::{BufRead, BufReader};
use std::process::{Child, Command, Stdio};

use crate::support::*;

struct ServerProcess(Child);

impl ServerProcess {
    fn start(command: &mut Command) -> Self {
        command
            .args(["serve", "--listen-address", "127.0.0.1:0"])
            .env("RUST_LOG", "knurl_server=info");
        Self(command.stdout(Stdio::piped()).spawn().unwrap())
    }

    fn wait_for_url(&mut self) -> String {
        BufReader::new(self.0.stdout.as_mut().unwrap())
            .lines()
            .find_map(|line| Some(line.unwrap().split_once("listening on ")?.1.to_owned()))
            .expect("the server exited before it listened")
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.0.kill().unwrap();
        self.0.wait().unwrap();
    }
}

#[sqlx::test]
async fn server_starts_and_syncs_while_s3_and_smtp_are_unavailable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let storage = app.bucket.start_unavailable_store().await;
    // An HTTP server never sends the SMTP greeting.
    let smtp_url = format!("smtp://{}", storage.s3_endpoint.authority());
    let mut server = ServerProcess::start(
        app.build_server_command()
            .env("S3_ENDPOINT", storage.s3_endpoint.as_str())
            .env("SMTP_URL", smtp_url),
    );
    let mutations = [build_mutation(&build_session(), None)];

    let request = build_http_client()
        .post(format!("{}/sync", server.wait_for_url()))
        .bearer_auth(&user.access_token)
        .json(&json!({ "deviceId": Uuid::new_v4(), "mutations": mutations }));

    let body: Value = request.send().await.unwrap().json().await.unwrap();
    assert_eq!(body["results"][0]["status"], "applied");
}
